/** Where photo files lie. A name is made by the server and safe as a file name. */
export interface PhotoStore {
  /** Resolves once the file would survive a power cut. */
  write(name: string, jpeg: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  /** Removing a file that is not there is no error. */
  remove(name: string): Promise<void>;
}
