import {
  findFocusedRoute,
  getStateFromPath,
  ServerContainer,
  type ServerContainerRef,
} from '@react-navigation/native';
import { enableStaticRendering } from 'mobx-react-lite';
import { createRef } from 'react';
import { renderToString } from 'react-dom/server';
import {
  DISTRICT_LEVELS,
  type PageRequest,
  type PublicScreen,
  type RenderedPage,
} from '@rental/domain';
import { App } from '../app';
import { backendPorts } from '../data/backend-ports';
import { failedWith } from '../data/failure';
import { filters, NO_FILTERS } from '../data/filters';
import { queryClient } from '../data/query-client';
import { i18n } from '../i18n';
import { links } from '../navigation/links';
import { chunkOf } from '../navigation/screens';
import { becomeVisitor } from '../platform/visitor';
import type { StackParams } from '../routes';
import { documentTitle, OnTitle } from '../ui/use-title';
import { documentOf } from './document';
import { PUBLIC_PAGES } from './public-pages';

enableStaticRendering(true);

const NOWHERE = { pathname: '/not-found', search: '' };

function renderScreen(location: { pathname: string; search: string }) {
  const navigation = createRef<ServerContainerRef>();
  let title: string | undefined;
  const body = renderToString(
    <ServerContainer ref={navigation} location={location}>
      <OnTitle value={(own) => (title = own)}>
        <App ports={backendPorts} />
      </OnTitle>
    </ServerContainer>,
  );
  title ??= navigation.current?.getCurrentOptions()?.title as string;
  return { body, title: documentTitle(title) };
}

/** Gives nothing if there is no such page. */
async function prepare(url: string) {
  const state = getStateFromPath<StackParams>(url, links.config);
  const route = state && findFocusedRoute(state);
  if (!route || !(route.name in PUBLIC_PAGES)) return undefined;
  const screen = route.name as PublicScreen;
  await chunkOf(screen)?.load();
  try {
    return { screen, about: await PUBLIC_PAGES[screen](route.params as never) };
  } catch (error) {
    if (failedWith(error, 'not_found', 'invalid_input')) return undefined;
    throw error;
  }
}

export async function renderPage(request: PageRequest): Promise<RenderedPage> {
  becomeVisitor(request);
  queryClient.clear();
  filters.set(NO_FILTERS);
  await i18n.changeLanguage(request.locale);

  const page = await prepare(request.url);
  if (!page)
    return { status: 404, html: documentOf({ request, ...renderScreen(NOWHERE) }), indexed: false };

  const { screen, about } = page;
  const location = new URL(`http://host${request.url}`);
  if (location.pathname !== about.path) {
    for (const level of DISTRICT_LEVELS) location.searchParams.delete(level);
    return { status: 301, location: about.path + location.search };
  }

  const { deviceLocale } = request;
  const served = {
    screen,
    deviceLocale,
    filters: { ...filters },
    queries: queryClient.getQueriesData({}),
  };
  const html = documentOf({ request, ...renderScreen(location), found: { about, served } });
  return { status: 200, html, indexed: !about.unreviewed };
}
