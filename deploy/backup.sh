#!/usr/bin/env bash
# Writes database.dump and photos.tar into a new directory, while the servers run.
set -euo pipefail
umask 077

output_directory=${1:?Usage: backup.sh <output_directory>}
: "${DATABASE_URL:?is required}" "${PHOTO_DIRECTORY:?is required}"

# Renamed once it is complete.
partial_directory=${output_directory%/}.partial
dump_path=$partial_directory/database.dump
archive_path=$partial_directory/photos.tar

# Prints the names of both files of each photo row in the dump.
list_required_files() {
  pg_restore --data-only --table=photos --table=message_photos --file=- "$dump_path" |
    awk -F '\t' '
      /^COPY / {
        split($0, names, ", ")
        for (i in names) if (names[i] == "object_key") column = i
      }
      NF > 1 { print $column; print "thumbnail-" $column }'
}

# Archiving the whole directory would hide a missing file, and fail on an upload
# in progress or on a volume's lost+found.
archive_photos() {
  list_required_files |
    tar --create --file="$archive_path" --directory="$PHOTO_DIRECTORY" --files-from=-
}

if [[ -e $output_directory ]]; then
  echo "$output_directory already exists" >&2
  exit 1
fi
mkdir -p "$partial_directory"

# A file is written before its row, so the dump comes first. If a photo is
# deleted between the two steps, the second fails and both run again.
for _ in 1 2 3; do
  pg_dump --format=custom --file="$dump_path" "$DATABASE_URL"
  if archive_photos; then
    mv "$partial_directory" "$output_directory"
    exit 0
  fi
done

echo "$archive_path is incomplete after 3 attempts" >&2
exit 1
