export interface UploadFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

/** Converts a local file into the value that the runtime's `FormData` uploads. */
export type CreateFormFile = (file: UploadFile) => Promise<UploadFile | Blob>;

declare global {
  // The standard library's declaration omits React Native's file part.
  interface FormData {
    append(name: string, value: UploadFile | Blob): void;
  }
}
