import { buildListCells } from "./listCells";

test("a list without section titles is one section", () => {
  expect(buildListCells(["a", "b", "c"])).toMatchObject([
    { isSectionStart: true, isSectionEnd: false },
    { isSectionStart: false, isSectionEnd: false },
    { isSectionStart: false, isSectionEnd: true },
  ]);
});

test("a new section starts where the title changes", () => {
  expect(buildListCells(["a1", "a2", "b1"], (item) => item.charAt(0))).toMatchObject([
    { sectionTitle: "a", isSectionEnd: false },
    { sectionTitle: undefined, isSectionEnd: true },
    { sectionTitle: "b", isSectionEnd: true },
  ]);
});
