import { once } from "node:events";
import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";
import type { Person } from "@semestra/dev/demo/accounts";
import { createApiClient, getData } from "@semestra/dev/demo/api";
import pg from "pg";

import type { College } from "../support/college";
import { createCollege, test } from "./support/fixtures";

const JWT_SECRET = "a signing key that must stay out of the log";
const DATABASE_PASSWORD = "database-password";

/** Takes an account through every step that involves a secret, and returns the secrets. */
async function exerciseAccount(college: College): Promise<string[]> {
  const api = createApiClient(college.tenant.apiBaseUrl);
  const { id, email } = await college.createUser({ role: "student", name: "Ravi Kumar" });
  const account = { tenantId: college.tenant.id, email };
  const [password, newPassword, wrongPassword] = ["first-secret", "second-secret", "wrong-secret"];
  const [shortPassword, wrongCode] = ["s3cr3t!", "WXYZ-WXYZ-WXYZ"];

  const { setupCode } = await getData(
    college.admin.api.POST("/users/{id}/setup-code", { params: { path: { id } } }),
  );
  await api.POST("/auth/set-password", { body: { ...account, setupCode: wrongCode, password } });
  await api.POST("/auth/set-password", {
    body: { ...account, setupCode, password: shortPassword },
  });
  await getData(api.POST("/auth/set-password", { body: { ...account, setupCode, password } }));
  await api.POST("/auth/login", { body: { ...account, password: wrongPassword } });
  const first = await getData(api.POST("/auth/login", { body: { ...account, password } }));
  const second = await getData(api.POST("/auth/refresh", { body: first }));
  const signedInApi = createApiClient(college.tenant.apiBaseUrl, second.accessToken);
  await getData(
    signedInApi.POST("/auth/change-password", { body: { currentPassword: password, newPassword } }),
  );
  await getData(api.POST("/auth/logout", { body: second }));
  await signedInApi.GET("/me");
  await getData(api.POST("/auth/forgot-password", { body: account }));

  const tokens = [first, second].flatMap((session) => [session.accessToken, session.refreshToken]);
  const codes = [setupCode, setupCode.replaceAll("-", ""), wrongCode];
  return [password, newPassword, wrongPassword, shortPassword, ...codes, ...tokens];
}

async function openNoticeSocket({ tenant, accessToken }: Person): Promise<void> {
  const socket = new WebSocket(`${tenant.apiBaseUrl.replace("http", "ws")}/notices/socket`);
  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken }));
  await once(socket, "message");
  socket.close();
}

/** Boards a bus with the code from a display, and returns the secrets. */
async function exerciseBoarding(college: College, databaseUrl: string): Promise<string[]> {
  const { api } = college.admin;
  const route = await getData(api.POST("/routes", { body: { name: "North Loop", stops: [] } }));
  const bus = await getData(api.POST("/buses", { body: { routeId: route.id, number: "12" } }));
  const student = await college.createStudent({ routeId: route.id });
  const params = { path: { id: bus.id } };
  await getData(api.POST("/buses/{id}/secret", { params }));
  const { displayToken } = await getData(api.POST("/buses/{id}/displays", { params }));
  const displayApi = createApiClient(college.tenant.apiBaseUrl, displayToken);
  const { code } = await getData(displayApi.GET("/buses/{id}/qr", { params }));
  await getData(student.api.POST("/transport/board", { body: { code } }));

  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query<{ qr_secret: string }>("select qr_secret from buses");
  await client.end();
  return [displayToken, student.accessToken, code.split("|")[2]!, rows[0]!.qr_secret];
}

test("no password, token, setup code or QR secret reaches the log", async ({
  cluster,
  config,
  startReplica,
}, testInfo) => {
  const logPath = testInfo.outputPath("trace.log");
  const server = await startReplica({
    logPath,
    env: {
      RUST_LOG: "trace",
      JWT_SECRET,
      DATABASE_URL: cluster.databaseUrl.replace("@", `:${DATABASE_PASSWORD}@`),
    },
  });
  const college = await createCollege(config, server.url);
  const { admin } = college;

  await openNoticeSocket(admin);
  const secrets = [
    ...(await exerciseAccount(college)),
    ...(await exerciseBoarding(college, cluster.databaseUrl)),
    admin.password,
    admin.accessToken,
    JWT_SECRET,
    DATABASE_PASSWORD,
  ];
  await cluster.crash();
  await createApiClient(server.url).POST("/auth/login", {
    body: { tenantId: college.tenant.id, email: admin.email, password: admin.password },
  });
  await server.stop();

  const log = await readFile(logPath, "utf8");
  expect(log).toContain("/auth/set-password");
  expect(log).toContain("database unavailable");
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  // Mailed codes never pass through the API, so they are recognised by their format.
  expect(log.match(/\b[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}\b/g)).toBeNull();
});
