import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

export interface PdfDocument {
  /** The system shows it as the name of the print job. */
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Printer {
  /** Opens the system's print sheet. Resolves with false on a failure; dismissing the sheet is none. */
  printPdf: (pdf: PdfDocument) => Promise<boolean>;
  /** Removes the files of a run that was killed while the sheet was open. Call it at startup only. */
  removeLeftoverFiles: () => void;
}

const DIRECTORY_NAME = 'print-jobs';
const IOS_DISMISSAL_CODE = 'ERR_PRINT_INCOMPLETE';

function removeDirectory(directory: Directory): void {
  try {
    directory.delete();
  } catch {
    // delete() throws for a missing directory. After any other failure, the next startup tries again.
  }
}

function removeDirectoryOnResume(directory: Directory): void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      subscription.remove();
      removeDirectory(directory);
    }
  });
}

async function printPdf({ fileName, bytes }: PdfDocument): Promise<boolean> {
  const jobDirectory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  try {
    jobDirectory.create({ intermediates: true });
    const file = new File(jobDirectory, fileName);
    file.write(bytes);
    await printAsync({ uri: file.uri });
  } catch (error) {
    removeDirectory(jobDirectory);
    return (error as { code?: string }).code === IOS_DISMISSAL_CODE;
  }

  // On iOS printAsync settles when the sheet closes. On Android it resolves before the sheet has read the file, which
  // it does again on each change of printer or paper. That sheet is an activity, so the app resumes when it closes.
  if (Platform.OS === 'android') {
    removeDirectoryOnResume(jobDirectory);
  } else {
    removeDirectory(jobDirectory);
  }
  return true;
}

export const printer: Printer = {
  printPdf,
  removeLeftoverFiles: () => removeDirectory(new Directory(Paths.cache, DIRECTORY_NAME)),
};
