import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { View } from "react-native";
import Logo from "#atoms/Logo";
import { buildSlides } from "#core/display/slides.js";
import { useNow } from "#src/hooks/useNow.js";
import AnnouncementSlide from "../AnnouncementSlide/AnnouncementSlide.jsx";
import BoardFooter from "../BoardFooter/BoardFooter.jsx";
import BoardHeader from "../BoardHeader/BoardHeader.jsx";
import GreetingSlide from "../GreetingSlide/GreetingSlide.jsx";
import LeaderboardSlide from "../LeaderboardSlide/LeaderboardSlide.jsx";
import RecognitionSlide from "../RecognitionSlide/RecognitionSlide.jsx";
import ShiftsSlide from "../ShiftsSlide/ShiftsSlide.jsx";
import { CanvasContext, fitCanvas, useCanvasStyles } from "./canvas.js";
import SlideEntrance from "./SlideEntrance.jsx";
import { styles as canvasStyles } from "./styles.js";
import { BACKDROP_COLORS } from "./theme.js";
import { useRotation } from "./useRotation.js";

const CLOCK_INTERVAL_MS = 5000;

const SLIDE_COMPONENTS = {
  leaderboard: LeaderboardSlide,
  recognition: RecognitionSlide,
  announcement: AnnouncementSlide,
  shifts: ShiftsSlide,
  greeting: GreetingSlide,
};

const BoardContent = ({ feed, clockOffsetMs = 0, isOffline = false, getImageSource, onOpenMenu }) => {
  const styles = useCanvasStyles(canvasStyles);
  // The tick can predate the feed, and a post that started in between would then be hidden.
  const tickTime = useNow(CLOCK_INTERVAL_MS) + clockOffsetMs;
  const now = feed ? Math.max(tickTime, Date.parse(feed.generatedAt)) : tickTime;
  const slides = buildSlides(feed, now);
  const { activeSlide, step, showSection } = useRotation(slides);
  const Slide = SLIDE_COMPONENTS[activeSlide.section];
  return (
    <View style={styles.content}>
      <View style={styles.watermark}>
        <Logo size={styles.watermark.width} />
      </View>
      <BoardHeader restaurant={feed?.restaurant} now={now} isOffline={isOffline} onOpenMenu={onOpenMenu} />
      <SlideEntrance key={activeSlide.key}>
        <Slide slide={activeSlide} restaurant={feed?.restaurant} now={now} getImageSource={getImageSource} />
      </SlideEntrance>
      {slides.length > 1 && (
        <BoardFooter slides={slides} activeSlide={activeSlide} step={step} onSelect={showSection} />
      )}
    </View>
  );
};

/**
 * The rotating staff display. It fills its parent, at any size and in either orientation.
 * @param {object} [props.feed] The body of GET /display/feed.
 * @param {(post) => object} props.getImageSource Returns the expo-image source of a post that has a photo.
 * @param {object} [props.insets] Safe-area insets.
 */
const DisplayBoard = ({ insets = {}, role, ...contentProps }) => {
  const [canvas, setCanvas] = useState(null);
  // A screen that is covered by another one measures zero.
  const handleLayout = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && layout.height > 0 && setCanvas(fitCanvas(layout));
  const margins = {
    marginTop: insets.top,
    marginRight: insets.right,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
  };
  return (
    <LinearGradient colors={BACKDROP_COLORS} start={[0, 0]} end={[1, 1]} role={role} style={canvasStyles.backdrop}>
      <View onLayout={handleLayout} style={[canvasStyles.fill, margins]}>
        {canvas && (
          <CanvasContext value={canvas}>
            <BoardContent {...contentProps} />
          </CanvasContext>
        )}
      </View>
    </LinearGradient>
  );
};

export default DisplayBoard;
