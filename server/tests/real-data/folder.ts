if (!process.env.DATA_DIR) throw new Error("Run this with: npm run test:data -- FOLDER");

/** The folder of real boundaries, addresses, streets, requests and photos. */
export const DATA_DIR = process.env.DATA_DIR;
