import Constants from "expo-constants";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { requestCodeSchema, verifyCodeSchema } from "#core/organization/schemas.js";
import FormField from "#molecules/FormField";
import RetryBanner from "#molecules/RetryBanner";
import WelcomeFrame from "#molecules/WelcomeFrame";
import { useAction } from "#src/hooks/useAction.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { useToast } from "#src/store/device.js";
import { clearSessionData, startSession } from "#src/store/sessionActions.js";
import { useRequestCode, useSignInOptions, useVerifyCode } from "./api.js";

const EmailStep = ({ onSent }) => {
  const { t, i18n } = useTranslation();
  const requestCode = useRequestCode();
  const form = useSchemaForm({
    schema: requestCodeSchema,
    defaultValues: { email: "" },
    onSubmit: async ({ email }) => {
      await requestCode({ email, language: i18n.language });
      onSent(email);
    },
  });
  return (
    <WelcomeFrame title={t("signIn.title")} description={t("signIn.description")}>
      <RetryBanner form={form} />
      <FormField
        form={form}
        name="email"
        label={t("signIn.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Button label={t("signIn.sendCode")} loading={form.isSubmitting} onPress={form.submit} />
      <Row wrap justify="center" gap={0}>
        <Button variant="plain" icon="tv-outline" label={t("signIn.display")} onPress={() => router.push("/tv")} />
        <Button variant="plain" icon="keypad-outline" label={t("signIn.kiosk")} onPress={() => router.push("/kiosk")} />
      </Row>
    </WelcomeFrame>
  );
};

const CodeStep = ({ email, onChangeEmail }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const form = useSchemaForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: "", deviceName: Constants.deviceName ?? undefined },
    onSubmit: async (values) => dispatch(startSession(await verifyCode(values))),
  });
  const hasSms = useSignInOptions().data?.hasSms;
  const [lastChannel, setLastChannel] = useState("email");
  const [resendCode, isResending] = useAction(async (channel) => {
    await requestCode({ email, channel, language: i18n.language });
    setLastChannel(channel);
    showToast(t("signIn.codeResent"));
  });
  const description =
    lastChannel === "sms" ? t("signIn.smsDescription", { email }) : t("signIn.codeDescription", { email });
  return (
    <WelcomeFrame title={t("signIn.codeTitle")} description={description}>
      <RetryBanner form={form} />
      <FormField
        form={form}
        name="code"
        label={t("signIn.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Button label={t("signIn.submit")} loading={form.isSubmitting} onPress={form.submit} />
      <Row wrap justify="center" gap={0}>
        <Button variant="plain" label={t("signIn.resend")} disabled={isResending} onPress={() => resendCode("email")} />
        {hasSms && (
          <Button
            variant="plain"
            label={t("signIn.sendSms")}
            disabled={isResending}
            onPress={() => resendCode("sms")}
          />
        )}
        <Button variant="plain" label={t("signIn.changeEmail")} onPress={onChangeEmail} />
      </Row>
    </WelcomeFrame>
  );
};

const SignInScreen = () => {
  const dispatch = useDispatch();
  const [email, setEmail] = useState(null);
  useEffect(() => {
    dispatch(clearSessionData());
  }, [dispatch]);
  return email ? <CodeStep email={email} onChangeEmail={() => setEmail(null)} /> : <EmailStep onSent={setEmail} />;
};

export default SignInScreen;
