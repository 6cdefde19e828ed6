import type * as Phone from './picker';
import type { Picked } from './picking.types';
import { tabId } from './tab.web';

/** `file.size` is left for later: it waits on the disk, for each file of the pick. */
function pickedFrom(file: File, path: string): Picked {
  return {
    file,
    fileName: file.name,
    albumName: path.split('/').at(-2) || null,
    source: { tab: { id: tabId, pickedAt: Date.now() } },
  };
}

/** Folders list in no set order, and scans are numbered: 2 comes before 10. */
function inNameOrder(picked: Picked[]): Picked[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const pathOf = ({ albumName, fileName }: Picked): string => `${albumName}/${fileName}`;
  return picked.sort((one, other) => compare(pathOf(one), pathOf(other)));
}

function choose(options: { accept?: string; webkitdirectory?: boolean }): Promise<Picked[]> {
  const input = Object.assign(document.createElement('input'), options);
  Object.assign(input, { type: 'file', multiple: true, hidden: true });
  // Safari reports nothing from an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], (file) => pickedFrom(file, file.webkitRelativePath)));
      input.remove();
    };
    input.click();
  });
}

async function filesIn(entry: FileSystemEntry): Promise<Picked[]> {
  if (entry.isFile) {
    // One that cannot be opened goes on as an empty file, which fails by name.
    const file = await new Promise<File>((resolve) =>
      (entry as FileSystemFileEntry).file(resolve, () => resolve(new File([], entry.name))),
    );
    return [pickedFrom(file, entry.fullPath)];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const found: Picked[][] = [];
  for (;;) {
    // Chromium lists a hundred entries at a time.
    const page = await new Promise<FileSystemEntry[] | null>((resolve) =>
      reader.readEntries(resolve, () => resolve(null)),
    );
    if (!page) return [...found.flat(), pickedFrom(new File([], entry.name), entry.fullPath)];
    if (page.length === 0) return found.flat();
    found.push(...(await Promise.all(page.map(filesIn))));
  }
}

async function droppedFiles({ items }: DataTransfer): Promise<Picked[]> {
  const found = Array.from(items, (item) => {
    const entry = item.webkitGetAsEntry();
    if (entry?.isDirectory) return filesIn(entry);
    const file = item.getAsFile();
    return file ? [pickedFrom(file, '')] : [];
  });
  return inNameOrder((await Promise.all(found)).flat());
}

export const photoAccess: typeof Phone.photoAccess = async () => 'all';
export const openSettings: typeof Phone.openSettings = async () => undefined;
export const takeLatePick: typeof Phone.takeLatePick = async () => [];

export const pickPhotos: typeof Phone.pickPhotos = () => choose({ accept: 'image/*,.heic,.heif' });

export const pickFolder: typeof Phone.pickFolder = async () =>
  inNameOrder(await choose({ webkitdirectory: true }));

export const watchDrops: typeof Phone.watchDrops = (onDrop, onHover) => {
  const watching = new AbortController();
  const on = (
    type: 'dragover' | 'dragleave' | 'drop',
    handle: (transfer: DataTransfer) => void,
  ): void =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // The browser would otherwise leave the app to show the file.
        event.preventDefault();
        onHover(type === 'dragover');
        handle(event.dataTransfer);
      },
      { signal: watching.signal },
    );
  on('dragover', (transfer) => (transfer.dropEffect = 'copy'));
  on('dragleave', () => undefined);
  on('drop', (transfer) => void droppedFiles(transfer).then(onDrop));
  return () => watching.abort();
};
