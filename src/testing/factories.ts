import type {
  PlanStatus,
  Profile,
  Resume,
  User,
  WorkItem,
} from '../api/generated';
import type { PickedDocument } from '../services/types';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    authId: 'auth-1',
    email: 'maya@example.com',
    emailVerified: true,
    hasPassword: true,
    createdAt: '2027-01-01T12:00:00Z',
    plan: 'free',
    aiAppsUsed: 4,
    premiumUntil: null,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<PlanStatus> = {}): PlanStatus {
  return {
    plan: 'free',
    aiAppsUsed: 4,
    aiAppsLimit: 15,
    hasAiAccess: true,
    premiumUntil: null,
    subscription: null,
    price: null,
    checkoutUrl: null,
    portalUrl: null,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    userId: 'user-1',
    version: 1,
    updatedAt: '2027-01-01T12:00:00Z',
    firstName: 'Maya',
    lastName: 'Okafor',
    preferredName: '',
    email: 'maya@example.com',
    phone: '+1 415 555 0134',
    streetAddress: '',
    city: 'Oakland',
    region: 'California',
    postalCode: '',
    country: 'United States',
    links: [],
    skills: [],
    workAuth: [],
    workItems: [],
    education: [],
    ...overrides,
  };
}

export function buildWorkItem(overrides: Partial<WorkItem> = {}): WorkItem {
  return {
    id: 'work-1',
    title: 'Product Designer',
    company: 'Northwind Labs',
    start: '2024-03',
    end: null,
    current: true,
    summary: '',
    ...overrides,
  };
}

export function buildResume(overrides: Partial<Resume> = {}): Resume {
  return {
    id: 'resume-1',
    userId: 'user-1',
    fileKey: 'file-1',
    fileName: 'resume.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 184_000,
    uploadedAt: '2027-01-01T12:00:00Z',
    parsedAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPickedDocument(
  overrides: Partial<PickedDocument> = {},
): PickedDocument {
  const name = 'resume.pdf';
  const mimeType = 'application/pdf';
  return {
    name,
    mimeType,
    sizeBytes: 184_000,
    formPart: { uri: 'file:///resume.pdf', name, type: mimeType },
    ...overrides,
  };
}
