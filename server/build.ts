import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

// Our own TypeScript goes into one file. Libraries stay in node_modules, as some are native.
await build({
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@townmend/")),
});
