-- A token belongs to the session that registered it last, and is deleted with that session.
create table push_tokens (
  push_token text primary key,
  profile_id uuid not null,
  session_id uuid not null,
  foreign key (profile_id, session_id) references sessions (profile_id, id) on delete cascade
);
create index push_tokens_session on push_tokens (profile_id, session_id);
