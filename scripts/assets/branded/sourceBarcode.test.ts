import { parseSourceBarcode } from "./sourceBarcode";

test.each([
  ["016000275287", "valid", ["0016000275287"]],
  ["00016000275287", "valid", ["0016000275287"]],
  ["0 16000-27528 7", "valid", ["0016000275287"]],
  ["04963406", "valid", ["0049000006346"]],
  ["000004963406", "valid", ["0049000006346"]],
  ["96385074", "valid", ["0000096385074"]],
  ["01600027528", "repaired", ["0016000275287"]],
  ["16000275287", "repaired", ["0160002752878", "0016000275287"]],
  ["10016000275284", "case", ["10016000275284"]],
  ["412345678903", "inStore", ["0412345678903"]],
])("%s is %s", (code, kind, gtins) => {
  expect(parseSourceBarcode(code)).toEqual({ kind, gtins });
});

test.each(["", "1234", "016000275288", "000000000000", "123456789012345"])(
  "%p has no reading",
  (code) => expect(parseSourceBarcode(code)).toBeNull(),
);
