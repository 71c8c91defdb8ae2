import { useEffect, useRef } from "react";
import { radius } from "../theme";

const FRAME = { flex: 1, width: "100%", border: 0, borderRadius: radius.control };

/** The browser's twin of PdfViewer.js: the browser's own viewer, in a frame. */
export function PdfViewer({ file }) {
  const frame = useRef(null);
  useEffect(() => {
    const url = URL.createObjectURL(new Blob([file.content], { type: file.contentType }));
    frame.current.src = `${url}#view=FitH&navpanes=0`;
    return () => URL.revokeObjectURL(url);
  }, [file]);
  return <iframe ref={frame} title={file.name} style={FRAME} />;
}
