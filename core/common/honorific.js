const HONORIFIC_SUFFIX = /(さん|ちゃん|くん|君|様|さま|先生|先輩|コーチ|監督)$/;

/** Appends さん to `name`, unless it was entered with an honorific, as in 松本さん. */
export const addHonorific = (name) => (HONORIFIC_SUFFIX.test(name) ? name : `${name}さん`);
