create index users_moderators on users (id) where role = 'moderator';
