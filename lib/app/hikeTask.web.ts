// Browsers have no background task; see device/tracker.web.ts.
export {};
