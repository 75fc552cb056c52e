#!/bin/sh
# Usage: restore.sh <backup directory>. Reads MEDIA_ROOT and DATABASE_URL, which must name an empty
# database.
set -eu

backup_directory=$1

mkdir -p "$MEDIA_ROOT"
# The roles of the original host may not exist on this one.
pg_restore --no-owner --no-privileges --single-transaction \
  --dbname "$DATABASE_URL" "$backup_directory/database.dump"
tar -xf "$backup_directory/media.tar" --no-same-owner -C "$MEDIA_ROOT"
