import { runServerCommand, type ServerConfig } from "../scripts/support/server";
import { createApiClient, getData, type ApiClient, type PostBody } from "./api";

export const TEST_PASSWORD = "semestra-demo";

export interface Institution {
  code: string;
  name: string;
  country: string;
  timeZone: string;
  admin: { name: string; email: string };
}

export interface Tenant extends Omit<Institution, "admin"> {
  id: string;
  apiBaseUrl: string;
}

export interface User {
  id: string;
  name: string;
  email: string;
  role: PostBody<"/users">["role"];
}

/** A user who has a password and a session. */
export interface Person extends User {
  password: string;
  tenant: Tenant;
  accessToken: string;
  api: ApiClient;
}

function createPerson(tenant: Tenant, session: { accessToken: string; user: User }): Person {
  const { accessToken, user } = session;
  const api = createApiClient(tenant.apiBaseUrl, accessToken);
  return { ...user, password: TEST_PASSWORD, tenant, accessToken, api };
}

async function setPassword(tenant: Tenant, email: string, setupCode: string): Promise<Person> {
  const body = { tenantId: tenant.id, email, setupCode, password: TEST_PASSWORD };
  const api = createApiClient(tenant.apiBaseUrl);
  return createPerson(tenant, await getData(api.POST("/auth/set-password", { body })));
}

/** Starts a session for a user whose password is already `TEST_PASSWORD`. */
export async function logIn(tenant: Tenant, email: string): Promise<Person> {
  const body = { tenantId: tenant.id, email, password: TEST_PASSWORD };
  const api = createApiClient(tenant.apiBaseUrl);
  return createPerson(tenant, await getData(api.POST("/auth/login", { body })));
}

/** Gives `user` the password `TEST_PASSWORD` through a setup code that `admin` issues. */
export async function activateUser(admin: Person, user: User): Promise<Person> {
  const { setupCode } = await getData(
    admin.api.POST("/users/{id}/setup-code", { params: { path: { id: user.id } } }),
  );
  return setPassword(admin.tenant, user.email, setupCode);
}

/** Creates a tenant on the server that runs at `apiBaseUrl`, and returns its admin. */
export async function createTenant(
  config: ServerConfig,
  apiBaseUrl: string,
  { admin, ...details }: Institution,
): Promise<Person> {
  const output = await runServerCommand(config, "create-tenant", {
    code: details.code,
    name: details.name,
    country: details.country,
    "time-zone": details.timeZone,
    "api-base-url": apiBaseUrl,
    "admin-email": admin.email,
    "admin-name": admin.name,
  });
  const { tenantId, setupCode } = JSON.parse(output) as { tenantId: string; setupCode: string };
  return setPassword({ ...details, id: tenantId, apiBaseUrl }, admin.email, setupCode);
}
