#!/bin/sh
# Usage: backup.sh <backup root>. Reads DATABASE_URL and MEDIA_ROOT. Run it once a day.
set -eu
umask 077

backup_root=$1
backup_directory="$backup_root/tapalong-$(date +%F)"
mkdir -p "$backup_directory"

# The privacy notice promises that no backup is kept for more than 30 days.
find "$backup_root" -mindepth 1 -maxdepth 1 -name 'tapalong-????-??-??' -mtime +28 -exec rm -r {} +

pg_dump --format custom --file "$backup_directory/database.dump" "$DATABASE_URL"
tar -cf "$backup_directory/media.tar" -C "$MEDIA_ROOT" .
