import type { PlanStatus, Profile, User } from '../api/generated';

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
    checkoutUrl: null,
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
