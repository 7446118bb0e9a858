/** A notification for an open app, in its recipient's language. */
export interface Banner {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}
