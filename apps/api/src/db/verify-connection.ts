import type pg from 'pg';

/** Exits with a one-line message if the database refuses a connection. */
export async function verifyConnectionOrExit(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    // For a host name with several addresses, the error has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
    process.exit(1);
  }
}
