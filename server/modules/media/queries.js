import sql from "sql-template-tag";

export const insertHolders = (db, { mediaIds, kind, recordId, userId }) =>
  db.execute(sql`
    INSERT INTO media_holders (media_id, kind, record_id, attached_by)
    SELECT unnest(${mediaIds}::uuid[]), ${kind}, ${recordId}, ${userId} ON CONFLICT DO NOTHING`);

// Only the uploader's attachments count, so attaching another user's media id to one's own record grants nothing.
export const listHolders = (db, media) =>
  db.queryRows(sql`SELECT * FROM media_holders WHERE media_id = ${media.id} AND attached_by = ${media.uploadedBy}`);

export const listUploads = (db, { mediaIds, userId }) =>
  db.queryRows(sql`
    SELECT id, name, content_type, size FROM media WHERE id = ANY(${mediaIds}) AND uploaded_by = ${userId}`);
