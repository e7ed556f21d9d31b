declare module 'zipcodes' {
  export const codes: Record<
    string,
    { zip: string; city: string; state: string; country: string; latitude: number; longitude: number }
  >;
}
