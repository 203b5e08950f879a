export type Fetch = (request: Request, init?: RequestInit) => Promise<Response>;
