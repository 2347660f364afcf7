import Head from 'next/head';
import {useEffect} from 'react';
import icon from '../public/icon.png';

const pageStyle = `
  html, body, #__next {
    display: flex;
    flex-direction: column;
    height: 100%;
    margin: 0;
    overflow: hidden;
    overscroll-behavior: none;
  }

  html {
    background: #ecf0f1;
    color-scheme: only light;
    -webkit-font-smoothing: antialiased;
  }

  :where(:focus-visible) {
    outline: 2px solid #247ba0;
    outline-offset: 1px;
  }

  /* These are cut off at their container's edge. */
  [role='radio']:focus-visible, [role='menuitem']:focus-visible {
    outline-offset: -3px;
  }
`;

export default function Page({Component, router}) {
  // React Navigation owns the history, so Next's router must not answer Back.
  useEffect(() => router.beforePopState(() => false), [router]);
  return (
    <>
      <Head>
        <title>Quadrille</title>
        <meta name="description" content="Squared paper for maths." />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content="#ffffff" />
        <link rel="icon" href={icon} />
        <style>{pageStyle}</style>
      </Head>
      {router.isReady && <Component />}
    </>
  );
}
