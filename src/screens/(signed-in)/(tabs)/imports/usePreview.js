import { useEffect, useMemo, useState } from "react";
import { buildImportBody } from "#src/services/importBody.js";
import { useCreateImport, useReadProgress } from "./api.js";

const POLLING_INTERVAL_MS = 400;

/**
 * Uploads `source` (`{ files | text, mapping }`, or null) whenever it or the node changes.
 * While `progress` is set, `preview` is the previous one and must not be committed.
 */
export const usePreview = ({ kind, nodeId, source }) => {
  const createImport = useCreateImport();
  const request = useMemo(() => source && { ...source, kind, nodeId }, [source, kind, nodeId]);
  const [response, setResponse] = useState({ request: null });
  const [upload, setUpload] = useState({});

  useEffect(() => {
    if (!request) return undefined;
    let isCurrent = true;
    const startedAt = Date.now();
    const updateUpload = (fraction) => isCurrent && setUpload({ request, startedAt, fraction });
    buildImportBody(request)
      .then((body) => createImport(body, updateUpload))
      .then(
        (preview) => isCurrent && setResponse({ request, preview }),
        (problem) => isCurrent && setResponse({ request, problem }),
      );
    return () => {
      isCurrent = false;
    };
  }, [request, createImport]);

  const isPending = Boolean(request) && response.request !== request;
  const sentFraction = upload.request === request ? upload.fraction : 0;
  const isReading = isPending && sentFraction >= 1;
  const readQuery = useReadProgress(undefined, { skip: !isReading, pollingInterval: POLLING_INTERVAL_MS });
  const readFraction = readQuery.requestedAt > upload.startedAt ? readQuery.data.progress : 0;
  const hasSameInput =
    Boolean(request) && response.request?.files === request.files && response.request?.text === request.text;

  return {
    preview: hasSameInput ? response.preview : undefined,
    problem: response.request === request ? response.problem : undefined,
    progress: isPending
      ? { step: isReading ? "reading" : "sending", fraction: isReading ? readFraction : sentFraction }
      : null,
  };
};
