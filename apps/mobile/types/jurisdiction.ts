export interface PortalCredentials {
  username: string;
  password: string;
}

/** What the screens know of the user's portal login. It never holds the password. */
export interface JurisdictionConnection {
  username: string;
  /** `expired` is a stored password that the portal no longer accepts. */
  status: 'connected' | 'rejected' | 'expired';
  lastCheckedAt: string;
}

export interface JurisdictionDocument {
  /** The portal's id. It is safe in a path or URL. */
  documentRef: string;
  designation: string;
  kind: 'title' | 'plan';
  title: string;
  /** YYYY-MM-DD. */
  issuedDate: string | null;
}

export interface DownloadedDocument extends JurisdictionDocument {
  downloadedAt: string;
}

export type JurisdictionErrorCode =
  | 'rejected'
  | 'session_expired'
  | 'forbidden'
  | 'timeout'
  | 'unreachable'
  | 'invalid_response'
  | 'too_large'
  | 'storage';
