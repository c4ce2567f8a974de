import { createBrowserRouter, Navigate, useRouteError } from 'react-router';
import { ErrorState } from './components/QueryContent';
import { Layout } from './Layout';
import { AnswersPage } from './pages/answers/AnswersPage';
import { ApplicationsPage } from './pages/applications/ApplicationsPage';
import { ReceiptPage } from './pages/applications/ReceiptPage';
import { NewPasswordPage } from './pages/auth/NewPasswordPage';
import { SignInPage } from './pages/auth/SignInPage';
import { ProfilePage } from './pages/profile/ProfilePage';
import { ResumePage } from './pages/resume/ResumePage';
import { useSession } from './store';

/** Sign-in keeps the requested URL, so that its page opens afterwards. */
function SessionGuard() {
  const { token, needsNewPassword } = useSession();
  if (!token) {
    return <SignInPage />;
  }
  return needsNewPassword ? <NewPasswordPage /> : <Layout />;
}

function ErrorBoundary() {
  const error = useRouteError();
  return (
    <main className="container page-content">
      <ErrorState error={error} onRetry={() => window.location.reload()} />
    </main>
  );
}

export const router = createBrowserRouter([
  {
    Component: SessionGuard,
    ErrorBoundary,
    children: [
      { path: 'profile', Component: ProfilePage },
      { path: 'resume', Component: ResumePage },
      { path: 'answers', Component: AnswersPage },
      { path: 'applications', Component: ApplicationsPage },
      { path: 'applications/:applicationId', Component: ReceiptPage },
      { path: '*', element: <Navigate to="/profile" replace /> },
    ],
  },
]);
