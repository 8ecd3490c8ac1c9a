import { runContract } from "@townmend/server/tests/support/contract";
import { openMemory } from "../store/memory-store";

await runContract("the in-memory store", openMemory);
