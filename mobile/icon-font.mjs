// Cuts Google's Material Icons (Apache-2.0) down to those that the source names. The whole font
// would be a quarter of the portal's download. Run `npm run icon-font` after using a new icon.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const SOURCES = ["app", "components", "constants", "hooks", "utils", "../core/src"];
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const require = createRequire(import.meta.url);

let source = "";
for (const folder of SOURCES) {
  for (const file of await readdir(folder, { recursive: true })) {
    if (/\.tsx?$/.test(file)) source += await readFile(`${folder}/${file}`, "utf8");
  }
}

const used = Object.entries(require(`${ICONS}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
  source.includes(`"${name}"`),
);
const font = await subsetFont(
  await readFile(require.resolve(`${ICONS}/Fonts/MaterialIcons.ttf`)),
  String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
);

await writeFile("assets/icon-font.ttf", font);
await writeFile("assets/icon-names.json", `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
