import { useState } from 'react';
import { showErrorToast, showToast } from '../components';
import { useServices } from '../context/ServicesContext';
import type { DocumentToSave } from '../services/types';

/** Loads a file and saves it through the phone's file dialog. */
export function useSaveDocument(
  loadDocument: () => Promise<DocumentToSave>,
  successMessage: string,
) {
  const { documents } = useServices();
  const [isSaving, setIsSaving] = useState(false);

  async function saveDocument() {
    setIsSaving(true);
    try {
      if (await documents.saveDocument(await loadDocument())) {
        showToast(successMessage);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  return { saveDocument, isSaving };
}
