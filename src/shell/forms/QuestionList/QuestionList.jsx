import { useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FormScrollView from "#atoms/FormScrollView";
import { spacing } from "#src/theme/sizes.js";
import { describeFieldError } from "#src/utils/problems.js";
import QuestionCard from "../QuestionCard/QuestionCard.jsx";
import { styles } from "./styles.js";

/**
 * The scrolling questions of `form`, under `children`. `input` is `{ answers, correctiveActions }`.
 * `ref` gets `scrollToQuestion(key)`, which scrolls to the top when `key` is undefined.
 */
const QuestionList = ({ ref, form, input, errors, onChange, children }) => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewsByKeyRef = useRef({});

  useImperativeHandle(ref, () => ({
    scrollToQuestion: (key) => {
      const scrollToOffset = (_left, top) => scrollRef.current.scrollTo({ y: top - spacing.formGap });
      if (key === undefined) scrollRef.current.scrollTo({ y: 0 });
      else viewsByKeyRef.current[key].measureLayout(contentRef.current, scrollToOffset);
    },
  }));

  const renderQuestion = (field) => {
    const error = errors[`answers.${field.key}`];
    return (
      <View
        key={field.key}
        collapsable={false}
        ref={(view) => {
          viewsByKeyRef.current[field.key] = view;
        }}
      >
        <QuestionCard
          field={field}
          value={input.answers[field.key]}
          correctiveAction={input.correctiveActions[field.key]}
          actionHint={form.confidential ? undefined : t("forms.fill.actionHint")}
          error={error && describeFieldError(error)}
          onChange={onChange}
        />
      </View>
    );
  };
  return (
    <FormScrollView ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
        {form.fields.map(renderQuestion)}
      </View>
    </FormScrollView>
  );
};

export default QuestionList;
