const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const SENSITIVE_PATTERNS = [
  /(session|refresh|registration|staff|hardware|widget|whsec)_[\w+/-]{43}/g,
  /VP1[\dA-F]{32}/gi,
  /\/p\/[\w-]{16,}/g,
  /[\w.+-]+@[a-z\d-]+\.[a-z.]+/gi,
  // One-time codes, short codes and mobile numbers.
  /\b\d{6,15}\b/g,
];
/** Enum values, paths and short strings can occur in a log entry by chance. */
const GENERIC_VALUE_PATTERN = /^([a-z_-]+|\/.*|.{0,5})$/;

function listStrings(value) {
  if (typeof value === 'string') return [value];
  const isContainer = value instanceof Object && !Buffer.isBuffer(value);
  return isContainer ? Object.values(value).flatMap(listStrings) : [];
}

function readLogText(line) {
  if (!line.startsWith('{"level"')) return line;
  const { hostname: _hostname, ...entry } = JSON.parse(line);
  return listStrings(entry).join('\n');
}

/** Returns the secrets, stored personal data and strings within `otherValues` that occur in `logLines`. */
export async function findLogLeaks({ db, config }, logLines, otherValues = []) {
  const { rows } = await db.execute(`
    select unnest(array[name, mobile, email]) from residents
    union select unnest(array[name, email]) from staff_accounts
    union select unnest(array[visitor_name, plate]) from passes
    union select session_token_hash from devices
    union select note from guard_logs
    union select token from push_tokens`);
  const text = logLines.map(readLogText).join('\n').replace(UUID_PATTERN, '');
  const values = new Set(listStrings([config.secretKey, rows, otherValues]));
  return [
    ...SENSITIVE_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []),
    ...[...values].filter((value) => !GENERIC_VALUE_PATTERN.test(value) && text.includes(value)),
  ];
}
