-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  -- SHA-256 of email, for the contacts match.
  email_hash text UNIQUE,
  -- Keyed hash of the SHA-256 that the app sends. Unverified, so not unique.
  phone_hash text,
  username text NOT NULL UNIQUE,
  avatar_id uuid UNIQUE,
  avatar_image bytea,
  -- The highest sync_records.sequence of this user.
  sync_sequence bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (phone_hash);

CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE member_tokens (
  token_hash text PRIMARY KEY,
  -- NULL after account deletion, which tells the account's other phones to erase their data.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON member_tokens (user_id);
CREATE INDEX ON member_tokens (expires_at);

CREATE TABLE trainer_tokens (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  recipient_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE quota_usages (
  id uuid PRIMARY KEY,
  key text NOT NULL,
  amount integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON quota_usages (key);

CREATE TABLE sync_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL,
  sequence bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  data jsonb NOT NULL,
  -- Lets the leaderboard count from an index, without reading data.
  completed_date text COLLATE "C" GENERATED ALWAYS AS (
    CASE WHEN type = 'session' AND data ->> 'status' = 'completed' THEN data ->> 'localDate' END
  ) STORED,
  PRIMARY KEY (user_id, id, type),
  UNIQUE (user_id, sequence)
);
CREATE INDEX ON sync_records (user_id, completed_date) WHERE completed_date IS NOT NULL;

CREATE TABLE friendships (
  id uuid PRIMARY KEY,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX friendships_pair_key
  ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX ON friendships (requester_id);
CREATE INDEX ON friendships (addressee_id);

CREATE TABLE entitlements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('purchase', 'grant')),
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  in_trial boolean NOT NULL,
  PRIMARY KEY (user_id, source)
);

CREATE TABLE messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  from_trainer boolean NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON messages (user_id, sequence DESC);

-- Down Migration

DROP TABLE messages, entitlements, friendships, sync_records, quota_usages, sign_in_codes,
  trainer_tokens, member_tokens, identities, users;
