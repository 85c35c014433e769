import {useEffect, useState, type ComponentType, type ReactNode} from 'react';

export type ComponentLoader<Props> = () => Promise<{
  default: ComponentType<Props>;
}>;

/**
 * Returns a component that calls `loadComponent` when it first mounts.
 * Unlike `React.lazy`, it does not cache a failure, so resetting the error
 * boundary retries a download that a weak connection interrupted.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: ComponentLoader<Props>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  let cachedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props: Props): ReactNode {
    const [Component, setComponent] = useState(() => cachedComponent);
    const [loadError, setLoadError] = useState<unknown>();

    useEffect(() => {
      if (!Component) {
        loadComponent().then(module => {
          cachedComponent = module.default;
          setComponent(() => module.default);
        }, setLoadError);
      }
    }, [Component]);

    if (loadError) {
      throw loadError;
    }
    return Component ? <Component {...props} /> : fallback;
  };
}
