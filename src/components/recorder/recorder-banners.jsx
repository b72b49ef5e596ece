import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Banner } from '#src/components/common/banner.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'

export function RecorderBanners () {
  const { recorder } = useServices()
  const runAction = useAction()
  const navigate = useNavigate()
  const problem = useSelector(state => state.recorder.problem)
  const hasSaveFailed = useSelector(state => state.recorder.status === 'saveFailed')
  const lowQualityInput = useSelector(state => state.recorder.isLowQualityInput ? state.recorder.input : null)

  return (
    <>
      {problem && <Banner message={problem.message} actions={hasSaveFailed ? [{ label: 'Go to Library', onPress: () => navigate(-1) }] : []} />}
      {lowQualityInput && !hasSaveFailed && (
        <Banner
          message={`${lowQualityInput.name} records at call quality (${lowQualityInput.sampleRate / 1000} kHz, ${lowQualityInput.channelCount === 1 ? 'mono' : 'stereo'}).`}
          actions={[{ label: 'Use built-in mic', onPress: () => runAction(recorder.switchToBuiltInInput) }]}
        />
      )}
    </>
  )
}
