import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "#atoms/Icon";
import Touchable from "#atoms/Touchable";
import { groupBy } from "#core/common/collections.js";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvas, useCanvasStyles } from "../DisplayBoard/canvas.js";
import { SECTION_ICONS } from "../DisplayBoard/theme.js";
import ProgressFill from "./ProgressFill";
import { styles as canvasStyles } from "./styles.js";

/** One tab per section with a bar per slide. The active bar fills while its slide is shown. */
const BoardFooter = ({ slides, activeSlide, step, onSelect }) => {
  const { t } = useTranslation();
  const { isPortrait } = useCanvas();
  const styles = useCanvasStyles(canvasStyles);

  const renderBar = (slide) => (
    <View
      key={slide.key}
      style={[styles.track, slides.indexOf(slide) < slides.indexOf(activeSlide) && styles.shownTrack]}
    >
      {slide === activeSlide && <ProgressFill key={step} durationMs={slide.durationMs} />}
    </View>
  );

  return (
    <View style={styles.footer}>
      {[...groupBy(slides, (slide) => slide.section)].map(([section, sectionSlides]) => {
        const isActive = section === activeSlide.section;
        const label = t(`display.sections.${section}`);
        return (
          <Touchable
            key={section}
            label={label}
            onPress={() => onSelect(section)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <View style={styles.bars}>{sectionSlides.map(renderBar)}</View>
            <View style={styles.caption}>
              <Icon name={SECTION_ICONS[section]} size={styles.label.fontSize} color={isActive ? "inverse" : "pale"} />
              {(isActive || !isPortrait) && (
                <BoardText style={[styles.label, !isActive && styles.inactiveLabel]}>{label}</BoardText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default BoardFooter;
