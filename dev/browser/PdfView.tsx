import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, ScrollView } from 'react-native';

import { useElementSize } from '@/hooks/useElementSize';
import type { PdfViewProps } from '@/types/services';

import { postToPrintServer } from './printer';

interface RenderedPage {
  dataUri: string;
  pageCount: number;
}

async function fetchPage(uri: string, pageNumber: number): Promise<RenderedPage> {
  const pdf = await (await fetch(uri)).blob();
  const response = await postToPrintServer(`/page?number=${pageNumber}`, pdf);
  return response.json();
}

function PdfPager({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const [pageNumber, setPageNumber] = useState(1);
  const [pages, setPages] = useState<Record<number, RenderedPage>>({});
  const { size, onLayout } = useElementSize();
  const pageCount = pages[1]?.pageCount ?? 0;
  const reportError = useEffectEvent(onError);
  const reportPage = useEffectEvent((page: RenderedPage) =>
    onPageChange?.(pageNumber, page.pageCount),
  );

  useEffect(() => {
    let isCurrent = true;
    fetchPage(uri, pageNumber).then(
      (page) => {
        setPages((previousPages) => ({ ...previousPages, [pageNumber]: page }));
        if (isCurrent) reportPage(page);
      },
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, pageNumber]);

  return (
    <ScrollView
      testID="pdf-pages"
      tabIndex={0}
      horizontal
      pagingEnabled
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        setPageNumber(Math.round(contentOffset.x / layoutMeasurement.width) + 1)
      }
      onLayout={onLayout}
    >
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <Image
          key={pageIndex}
          aria-hidden
          source={{ uri: pages[pageIndex + 1]?.dataUri }}
          resizeMode="contain"
          style={size}
        />
      ))}
    </ScrollView>
  );
}

/** Shows the pages as images from the print server, since an embedded PDF has a desktop toolbar. */
export function BrowserPdfView(props: PdfViewProps): ReactElement {
  return <PdfPager key={props.uri} {...props} />;
}
