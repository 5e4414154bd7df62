// SQLite's words and Android's, then all that iOS says of a file it can't read.
const DAMAGE = /malformed|not a database|corrupt|^Unable to open database$/i;

/**
 * Whether an error means that the database file is damaged. SQLite doesn't
 * check the bytes of a text, so there it shows as JSON that doesn't parse.
 */
export function isDamage(error) {
  return (
    error.name === 'SyntaxError' ||
    DAMAGE.test(error.message) ||
    Boolean(error.cause && isDamage(error.cause))
  );
}
