declare module 'punycode.js' {
  const punycode: { toASCII(domainOrAddress: string): string };
  export default punycode;
}
