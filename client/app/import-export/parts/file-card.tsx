import type { Formatter } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import type { PickedFile } from '@/services/dependencies';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

interface FileCardProps {
  file: PickedFile;
  /** Its button replaces the icon: with both, large text has no room for the name. */
  onChange?: () => void;
  /** A row under the file's. */
  children?: ReactNode;
}

export function FileCard({
  file,
  onChange,
  children,
}: FileCardProps): ReactNode {
  const formatter = useFormatter();
  return (
    <RowGroup>
      <Row
        title={file.name}
        subtitle={formatFileSize(file.byteCount, formatter)}
        leading={!onChange && <IconCircle icon="file-text" tone="blue" />}
        trailing={
          onChange && (
            <Button
              label="Change"
              accessibilityLabel="Change file"
              variant="text"
              size="small"
              requiresNetwork
              onPress={onChange}
            />
          )
        }
      />
      {children}
    </RowGroup>
  );
}

/** Rounds up, so that a file just over the limit does not read as within it. */
function formatFileSize(byteCount: number, formatter: Formatter): string {
  return byteCount < BYTES_PER_MB
    ? `${formatter.formatNumber(Math.ceil(byteCount / BYTES_PER_KB))} KB`
    : `${formatter.formatNumber(Math.ceil((byteCount / BYTES_PER_MB) * 10) / 10)} MB`;
}
