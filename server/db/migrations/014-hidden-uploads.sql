-- Drawn anew whenever an admin hides a photo or a report that shows the upload.
ALTER TABLE uploads ADD COLUMN viewKey TEXT;

UPDATE uploads SET viewKey = hex(randomblob(16)) WHERE id IN (
    SELECT uploadId FROM photos WHERE hidden = 1
    UNION SELECT uploadId FROM reports JOIN reportPhotos ON reportId = id WHERE status = 'hidden'
);

CREATE TRIGGER uploadSeesHiddenPhoto AFTER UPDATE OF hidden ON photos WHEN new.hidden > old.hidden
BEGIN UPDATE uploads SET viewKey = hex(randomblob(16)) WHERE id = new.uploadId; END;

CREATE TRIGGER uploadSeesHiddenReport AFTER UPDATE OF status ON reports
WHEN new.status = 'hidden' AND old.status <> 'hidden'
BEGIN
    UPDATE uploads SET viewKey = hex(randomblob(16))
    WHERE id IN (SELECT uploadId FROM reportPhotos WHERE reportId = new.id);
END;
