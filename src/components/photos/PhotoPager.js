import {useEffect, useRef, useState} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {usePhotoSource} from '~hooks/useUploads';
import PhotoImage from './PhotoImage';

const MAX_ZOOM_SCALE = 4;

const UNAVAILABLE_MESSAGES = {
  uploaded: 'This photo will load when you have a connection.',
  pending: 'This photo hasn’t arrived from the phone that took it yet.',
  failed: 'This photo couldn’t be uploaded.',
};

const PhotoPage = ({photo, width, height}) => {
  const source = usePhotoSource(photo);
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      style={{width, height}}
      contentContainerStyle={styles.content}>
      <PhotoImage
        alt={photo.caption || 'Photo'}
        source={source}
        resizeMode="contain"
        color="onHeaderSecondary"
        unavailableMessage={UNAVAILABLE_MESSAGES[source.uploadState]}
      />
    </ScrollView>
  );
};

/** Shows `photos[index]`, and reports a swipe through `onChangeIndex`. */
const PhotoPager = ({photos, index, onChangeIndex}) => {
  const {width} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef(null);
  const pageOffsetRef = useRef(index * width);

  // Follows a change of `index` or `width` that no swipe has caused.
  useEffect(() => {
    if (pageOffsetRef.current !== index * width) {
      listRef.current.scrollToOffset({offset: index * width, animated: false});
    }
  }, [index, width]);

  const handleScroll = ({nativeEvent}) => {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (photos[nearestIndex]) {
      pageOffsetRef.current = nearestIndex * width;
      onChangeIndex(nearestIndex);
    }
  };

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, pageIndex) => ({
        index: pageIndex,
        length: width,
        offset: pageIndex * width,
      })}
      renderItem={({item}) => (
        <PhotoPage photo={item} width={width} height={height} />
      )}
      scrollEventThrottle={16}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onScroll={handleScroll}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});

export default PhotoPager;
