CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    uploaded_by uuid NOT NULL,
    -- False while the photo is being written to the object store or removed from it.
    stored boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (tenant_id, id),
    FOREIGN KEY (tenant_id, uploaded_by) REFERENCES users (tenant_id, id)
);

CREATE INDEX attachments_not_stored ON attachments (created_at) WHERE NOT stored;

CREATE TABLE content_items (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    position integer NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (tenant_id, id),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (tenant_id, created_by) REFERENCES users (tenant_id, id)
);
CREATE INDEX content_items_by_course ON content_items (course_id, created_at, id);

CREATE TABLE content_attachments (
    tenant_id uuid NOT NULL,
    content_id uuid NOT NULL,
    attachment_id uuid NOT NULL,
    position integer NOT NULL CHECK (position BETWEEN 1 AND 5),
    PRIMARY KEY (content_id, position),
    FOREIGN KEY (tenant_id, content_id) REFERENCES content_items (tenant_id, id) ON DELETE CASCADE,
    FOREIGN KEY (tenant_id, attachment_id) REFERENCES attachments (tenant_id, id)
);
CREATE INDEX content_attachments_by_attachment ON content_attachments (attachment_id);
