-- The signed-in user of this transaction, or null.
CREATE FUNCTION current_subject() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('aforesaid.subject', true), '')::uuid;

-- The hashes of whatever a visitor has shown before a user is known: an address, a token, a key.
CREATE FUNCTION presented_hashes() RETURNS text[]
LANGUAGE sql STABLE PARALLEL SAFE
RETURN string_to_array(current_setting('aforesaid.presented', true), ',');

-- Call this for every new table. After each migration the runner also forces the policies on the
-- table's owner; during one it lifts that, so that data changes reach every user's rows.
CREATE PROCEDURE isolate_by_user(target regclass, owner_column name DEFAULT 'user_id')
LANGUAGE plpgsql AS $$
DECLARE
  column_name name;
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target);
  -- As a sub-select, the setting is read once per query instead of once per row.
  EXECUTE format(
    'CREATE POLICY own_rows ON %s USING (%I = (SELECT current_subject()))', target, owner_column
  );
  -- ANALYZE copies sample values into pg_statistic, where user text would outlive its deletion.
  -- Only boolean, time, numeric and uuid columns keep their statistics.
  FOR column_name IN
    SELECT attname FROM pg_attribute JOIN pg_type ON pg_type.oid = atttypid
    WHERE attrelid = target AND attnum > 0
      AND typcategory NOT IN ('B', 'D', 'N') AND typname <> 'uuid'
  LOOP
    EXECUTE format('ALTER TABLE %s ALTER %I SET STATISTICS 0', target, column_name);
  END LOOP;
END
$$;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The SHA-256 of the address, which is what a sign-in presents.
  auth_subject text NOT NULL UNIQUE,
  email text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CALL isolate_by_user('users', 'id');
CREATE POLICY find_at_sign_in ON users FOR SELECT USING (auth_subject = ANY (presented_hashes()));
CREATE POLICY create_at_sign_in ON users FOR INSERT
  WITH CHECK (auth_subject = ANY (presented_hashes()));

-- Makes a user the subject of this transaction, unless the account has been deleted.
CREATE FUNCTION act_as(subject uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('aforesaid.subject', subject::text, true);
  IF NOT EXISTS (SELECT FROM users WHERE id = subject) THEN
    RAISE 'the account does not exist' USING ERRCODE = 'AF401';
  END IF;
END
$$;

-- A code is asked for before there is an account, so it belongs to its address.
CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
ALTER TABLE sign_in_codes ENABLE ROW LEVEL SECURITY;
CREATE POLICY presented ON sign_in_codes USING (address_hash = ANY (presented_hashes()));
CREATE POLICY expired ON sign_in_codes FOR DELETE USING (expires_at < now());

-- One family of refresh tokens, numbered in the order they were issued.
CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  family_hash text NOT NULL UNIQUE,
  newest_serial integer NOT NULL DEFAULT 1,
  -- The token that was traded for the newest one.
  traded_serial integer,
  rotated_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, family_hash)
);
CALL isolate_by_user('sessions');
CREATE POLICY presented ON sessions FOR SELECT USING (family_hash = ANY (presented_hashes()));
CREATE POLICY expired ON sessions FOR DELETE USING (expires_at < now());

CREATE TABLE api_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 40),
  prefix text NOT NULL CHECK (char_length(prefix) = 8),
  hash text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'revoked')),
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz,
  PRIMARY KEY (user_id, id)
);
CALL isolate_by_user('api_keys');
CREATE POLICY presented ON api_keys FOR SELECT USING (hash = ANY (presented_hashes()));

-- When an address, a client or a key last did something limited. Only a key's count has a user.
CREATE TABLE rate_counts (
  user_id uuid DEFAULT current_subject() REFERENCES users ON DELETE CASCADE,
  subject text NOT NULL,
  rule text NOT NULL,
  hits timestamptz[] NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, rule)
);
CALL isolate_by_user('rate_counts');
CREATE POLICY presented ON rate_counts
  USING (user_id IS NULL AND subject = ANY (presented_hashes()));
CREATE POLICY expired ON rate_counts FOR DELETE USING (expires_at < now());
