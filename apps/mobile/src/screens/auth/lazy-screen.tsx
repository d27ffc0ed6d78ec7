import { createElement, type ComponentType } from 'react';
import { Pending } from '../../components';
import { lazyModule, notDownloaded, useLazyModule } from '../../components/lazy-module';
import type * as Forms from './form-screens';

const forms = lazyModule(() => import('./form-screens'));

/** Welcome needs no form library, so a first visit does not wait for it. */
export function lazyScreen<Props extends object>(
  choose: (screens: typeof Forms) => ComponentType<Props>,
) {
  return function LazyScreen(props: Props) {
    const { module, failed } = useLazyModule(forms);
    if (module) return createElement(choose(module), props);
    return <Pending error={failed && notDownloaded} onRetry={forms.load} />;
  };
}
