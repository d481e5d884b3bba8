import { isWithinOneTypo } from '../text/isWithinOneTypo';

// Both lists are model-labelled. Short domains such as me.com are never suggested, because many
// real domains are one typo from them.
const POPULAR_DOMAINS = `
  gmail.com googlemail.com hotmail.com outlook.com yahoo.com icloud.com protonmail.com proton.me
  hotmail.co.uk yahoo.co.uk yahoo.co.jp hotmail.fr yahoo.fr outlook.fr hotmail.de outlook.de
  hotmail.it hotmail.es orange.fr wanadoo.fr t-online.de libero.it seznam.cz yandex.ru
  comcast.net btinternet.com`
  .trim()
  .split(/\s+/);

/** Real providers whose names are one typo from the name in a popular domain. */
const SIMILAR_REAL_NAMES = ['mail', 'email', 'ymail', 'cloud', 'online'];

/** No entry is a delegated top-level domain, so each one is a typo whatever precedes it. */
const MISTYPED_COM_ENDING = /\.(con|cmo|ocm|vom|xom|cim|cpm|comm|coom|comn|c0m)$/;

/** These endings can be real, but the large providers have no mailboxes under them. */
const TRUNCATED_COM_ENDING = /^(gmail|hotmail|outlook|yahoo|icloud)\.(co|cm|om|c)$/;

function splitDomain(domain: string): { name: string; ending: string } {
  const [name = '', ...endingLabels] = domain.split('.');
  return { name, ending: endingLabels.join('.') };
}

/** A provider has many national endings, so only its name or a missing dot can be the typo. */
function isMistypedForm(domain: string, popularDomain: string): boolean {
  if (domain.replace(/[.,]/g, '') === popularDomain.replaceAll('.', '')) return true;
  const typed = splitDomain(domain);
  const popular = splitDomain(popularDomain);
  return (
    typed.ending === popular.ending &&
    !SIMILAR_REAL_NAMES.includes(typed.name) &&
    isWithinOneTypo(typed.name, popular.name)
  );
}

function correctDomain(typedDomain: string): string {
  const domain = typedDomain
    .replace(MISTYPED_COM_ENDING, '.com')
    .replace(TRUNCATED_COM_ENDING, '$1.com');
  return POPULAR_DOMAINS.find((popularDomain) => isMistypedForm(domain, popularDomain)) ?? domain;
}

/** Returns the address with its domain corrected, or null if the domain does not look mistyped. */
export function suggestEmailCorrection(email: string): string | null {
  const [localPart, typedDomain, ...rest] = email.trim().split('@');
  if (!localPart || !typedDomain || rest.length > 0) return null;

  const domain = typedDomain.toLowerCase();
  const correctedDomain = correctDomain(domain);
  return correctedDomain === domain ? null : `${localPart}@${correctedDomain}`;
}
