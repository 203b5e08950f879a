import { createTestServices } from "@test/createTestServices";
import { createFakeServer } from "@test/fakeServer";

import { importPhotos } from "./importPhotos";

const createServices = () => createTestServices(createFakeServer());

test("a photo is encoded smaller until it is small enough for a weak connection", async () => {
  const services = createServices();
  jest.spyOn(services.documentFiles, "importFile").mockResolvedValueOnce(900_000);

  await importPhotos(services, ["file:///a.heic"], 5);

  const maxEdges = services.photoPicker.encodeJpeg.mock.calls.map(([, { maxEdge }]) => maxEdge);
  expect(maxEdges).toEqual([2048, 1600]);
});

test("an unreadable photo does not stop the others", async () => {
  const services = createServices();
  services.photoPicker.encodeJpeg.mockRejectedValueOnce(new Error("Cannot decode"));

  const result = await importPhotos(services, ["file:///a.txt", "file:///b.jpg"], 5);

  expect(result.photos).toHaveLength(1);
  expect(result.errorMessage).toMatch(/Couldn't add a photo/);
});

test("photos beyond maxCount are left out with a message", async () => {
  const result = await importPhotos(createServices(), ["file:///a.jpg", "file:///b.jpg"], 1);

  expect(result.photos).toHaveLength(1);
  expect(result.errorMessage).toMatch(/up to 5 photos/);
});

test.each([
  [10_485_760, 1],
  [10_485_761, 0],
])("a file of %d bytes gives %d photos", async (byteCount, expectedCount) => {
  const services = createServices();
  jest.spyOn(services.documentFiles, "importFile").mockResolvedValue(byteCount);

  const { photos } = await importPhotos(services, ["file:///a.jpg"], 5);

  expect(photos).toHaveLength(expectedCount);
});
