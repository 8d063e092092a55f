export const fetch = (url: string, init: RequestInit): Promise<Response> => globalThis.fetch(url, init);

// A browser names itself, and any further header would need the other end's leave under CORS.
export const tileHeaders: Record<string, string> = {};
export const serverHeaders: Record<string, string> = {};
export const revalidatesItself: boolean = true;
