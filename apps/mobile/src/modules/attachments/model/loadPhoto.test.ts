import { createTestServices } from "@test/createTestServices";
import { createFakeServer, createProblem } from "@test/fakeServer";

import { createPublicClient } from "@/api/client";

import { loadPhoto } from "./loadPhoto";
import { getLocalPhotoPath } from "./photos";

function setUpPhotoServer() {
  const server = createFakeServer();
  server.respond("get", "/attachments/{id}", () => new Response("jpeg"));
  const services = createTestServices(server);
  const api = createPublicClient(server.fetch, "https://riverside.example");
  const loadAs = (key: string) => loadPhoto(services, { api, key }, "photo-1", "full");
  return { server, services, loadAs };
}

test("a downloaded photo loads without a connection", async () => {
  const { server, loadAs } = setUpPhotoServer();
  const uri = await loadAs("asha");

  server.setReachable(false);

  await expect(loadAs("asha")).resolves.toBe(uri);
});

test("one account's cached photo is not shown to another", async () => {
  const { server, loadAs } = setUpPhotoServer();
  await loadAs("asha");

  server.respond("get", "/attachments/{id}", () => createProblem(403, "forbidden", "Not allowed."));

  await expect(loadAs("ravi")).rejects.toMatchObject({ status: 403 });
});

test("an unsent photo loads from its local file", async () => {
  const { server, services, loadAs } = setUpPhotoServer();
  await services.documentFiles.importFile("file:///a.jpg", getLocalPhotoPath("photo-1"));

  server.setReachable(false);

  await expect(loadAs("asha")).resolves.toBe("file:///photos/photo-1.jpg");
});
