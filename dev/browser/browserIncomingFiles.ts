import type { IncomingFiles } from '@/services/IncomingFiles';

/** Dropping files on the page stands in for opening them from another app. */
export const browserIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    function handleDrop(event: DragEvent): void {
      const files = Array.from(event.dataTransfer?.files ?? []);
      if (files.length === 0) return;
      event.preventDefault();
      listener(files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
    }

    const controller = new AbortController();
    const { signal } = controller;
    // Without this, the browser does not allow the drop.
    addEventListener('dragover', (event) => event.preventDefault(), { signal });
    addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
