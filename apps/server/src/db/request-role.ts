import pg from 'pg';
import { SetupError } from '../setup-error';

const REQUEST_ROLE = 'aforesaid_request';
const INSUFFICIENT_PRIVILEGE = '42501';

// Roles belong to the whole cluster, so a server on another database may be making this one too.
const CREATE_AND_GRANT = `
  DO $$
  DECLARE target regclass;
  BEGIN
    BEGIN
      IF to_regrole('${REQUEST_ROLE}') IS NULL THEN CREATE ROLE ${REQUEST_ROLE} NOLOGIN; END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    IF NOT (SELECT rolsuper OR NOT rolcreaterole FROM pg_roles WHERE rolname = current_user) THEN
      GRANT ${REQUEST_ROLE} TO current_user;
    END IF;

    GRANT USAGE ON SCHEMA public TO ${REQUEST_ROLE};
    GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO ${REQUEST_ROLE};
    FOR target IN
      SELECT oid FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relrowsecurity
    LOOP
      EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO ${REQUEST_ROLE}', target);
    END LOOP;
  END $$`;

async function obeysPolicies(client: pg.Client): Promise<boolean> {
  const { rowCount } = await client.query(`SELECT WHERE row_security_active('users')`);
  return rowCount === 1;
}

async function switchToRequestRole(client: pg.Client): Promise<void> {
  try {
    await client.query(CREATE_AND_GRANT);
    await client.query(`SET ROLE ${REQUEST_ROLE}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(
      `DATABASE_URL's role bypasses row-level security and may not switch to ${REQUEST_ROLE}. ` +
        `Run as a superuser: ALTER ROLE ${pg.escapeIdentifier(client.user ?? '')} NOBYPASSRLS`
    );
  }
}

/**
 * Superusers and BYPASSRLS roles ignore even forced policies, so their requests run as a role that
 * can't. It is made at every start, because dumps hold no roles. Null if no switch is needed.
 */
export async function prepareRequestRole(client: pg.Client): Promise<string | null> {
  if (await obeysPolicies(client)) return null;

  await switchToRequestRole(client);
  if (await obeysPolicies(client)) return REQUEST_ROLE;
  throw new SetupError(
    `The role ${REQUEST_ROLE} bypasses row-level security. ` +
      `Run as a superuser: ALTER ROLE ${REQUEST_ROLE} NOSUPERUSER NOBYPASSRLS`
  );
}
