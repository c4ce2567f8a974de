import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router/dom';
import { buildThemeCss } from '../../themeCss';
import { ToastProvider } from './components/Toast';
import { router } from './router';
import { store } from './store';
import './styles/base.css';
import './styles/buttons.css';
import './styles/controls.css';
import './styles/surfaces.css';
import './styles/layout.css';
import './pages/auth/auth.css';
import './pages/profile/profile.css';
import './pages/resume/resume.css';
import './pages/answers/answers.css';
import './pages/applications/applications.css';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <style>{buildThemeCss()}</style>
    <Provider store={store}>
      <ToastProvider>
        <RouterProvider router={router} />
      </ToastProvider>
    </Provider>
  </StrictMode>,
);
