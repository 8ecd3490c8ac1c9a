import type { Database } from "../database/connect";
import type { LoosePhotoRow, ReportRow } from "../database/tables";

/** A loose photo is a stored one that no report holds. */
export interface MediaStore {
  addLoose(photo: LoosePhotoRow): Promise<void>;
  looseOf(ownerId: string): Promise<LoosePhotoRow[]>;
  /** Takes the photo out of the loose ones, if it is this owner's. */
  take(key: string, ownerId: string): Promise<LoosePhotoRow | undefined>;
  /** After this nobody can take them, so their files are safe to remove. */
  disownUploadedBefore(instant: string): Promise<void>;
  ownerlessKeys(limit: number): Promise<string[]>;
  forget(key: string): Promise<void>;
  reportHolding(
    key: string,
  ): Promise<Pick<ReportRow, "userId" | "municipalityId" | "isPublic"> | undefined>;
}

export function sqlMediaStore(db: Database): MediaStore {
  return {
    async addLoose(photo) {
      await db.insertInto("loosePhotos").values(photo).execute();
    },

    looseOf: (ownerId) =>
      db.selectFrom("loosePhotos").selectAll().where("ownerId", "=", ownerId).execute(),

    take: (key, ownerId) =>
      db
        .deleteFrom("loosePhotos")
        .where("key", "=", key)
        .where("ownerId", "=", ownerId)
        .returningAll()
        .executeTakeFirst(),

    async disownUploadedBefore(instant) {
      await db
        .updateTable("loosePhotos")
        .set({ ownerId: null })
        .where("ownerId", "is not", null)
        .where("uploadedAt", "<=", instant)
        .execute();
    },

    async ownerlessKeys(limit) {
      const rows = await db
        .selectFrom("loosePhotos")
        .select("key")
        .where("ownerId", "is", null)
        .limit(limit)
        .execute();
      return rows.map(({ key }) => key);
    },

    async forget(key) {
      await db.deleteFrom("loosePhotos").where("key", "=", key).execute();
    },

    reportHolding: (key) =>
      db
        .selectFrom("reports")
        .select(["userId", "municipalityId", "isPublic"])
        .where("photoKey", "=", key)
        .executeTakeFirst(),
  };
}
