import { useEffect, useState } from 'react';

import { useServices, useToast } from '@/store/hooks';

/** Undefined until it is known. An imported climb can have rows whose files are missing. */
export function useFileExists(path: string): boolean | undefined {
  const { files } = useServices();
  const { reportError } = useToast();
  const [fileExists, setFileExists] = useState<boolean>();

  useEffect(() => {
    files.getSize(path).then((size) => setFileExists(size !== null), reportError);
  }, [files, path, reportError]);

  return fileExists;
}
