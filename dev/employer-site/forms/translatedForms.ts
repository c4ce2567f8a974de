import { defineOptional, IDENTITY_FIELDS, PHONE, RESUME } from './fields';
import type { FormDefinition } from './types';

const FIELDS = [
  ...IDENTITY_FIELDS,
  PHONE,
  defineOptional('city', 'City'),
  RESUME,
];

/** The fields are named `field_<index>`, so that only `labels` identify them. */
function translateForm(
  language: string,
  title: string,
  submitLabel: string,
  labels: string[],
): FormDefinition {
  const fields = FIELDS.map((field, index) => ({
    ...field,
    name: `field_${index}`,
    label: labels[index],
  }));
  return { language, submitLabel, steps: [{ title, sections: [{ fields }] }] };
}

export const TRANSLATED_FORMS: Record<string, FormDefinition> = {
  german: translateForm('de', 'Ihre Bewerbung', 'Bewerbung absenden', [
    'Vorname',
    'Nachname',
    'E-Mail-Adresse',
    'Telefonnummer',
    'Ort',
    'Lebenslauf',
  ]),
  french: translateForm('fr', 'Votre candidature', 'Envoyer ma candidature', [
    'Prénom',
    'Nom',
    'Adresse e-mail',
    'Téléphone',
    'Ville',
    'CV',
  ]),
  spanish: translateForm('es', 'Tu solicitud', 'Enviar solicitud', [
    'Nombre',
    'Apellidos',
    'Correo electrónico',
    'Teléfono',
    'Ciudad',
    'Currículum',
  ]),
  portuguese: translateForm('pt', 'Sua candidatura', 'Enviar candidatura', [
    'Nome',
    'Sobrenome',
    'E-mail',
    'Telefone',
    'Cidade',
    'Currículo',
  ]),
};
