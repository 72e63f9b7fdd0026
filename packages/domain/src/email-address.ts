// RFC 6531 adds the letters of every script to what a mailbox's name may hold.
const word = String.raw`[\p{L}\p{M}\p{N}#$&'*+/=?^_{|}~-]+`;
const typedAddress = new RegExp(String.raw`^(${word}(?:\.${word})*)@([\p{L}\p{M}\p{N}.-]+)$`, "u");
const asciiDomain = /^([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

/**
 * One spelling for each mailbox: lower case, with composed accents and the domain in Punycode.
 * Null for what is no address.
 */
export function canonicalEmail(text: string): string | null {
  const [, mailbox, domain] = typedAddress.exec(text.trim().toLowerCase().normalize("NFC")) ?? [];
  if (!mailbox || !URL.canParse(`http://${domain}`)) return null;
  const { hostname } = new URL(`http://${domain}`);
  return asciiDomain.test(hostname) ? `${mailbox}@${hostname}` : null;
}
