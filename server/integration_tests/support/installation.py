import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def create_venv(directory):
    """Create an empty virtual environment, and return its bin directory."""
    subprocess.run([sys.executable, "-m", "venv", directory], check=True)
    return directory / "bin"


def build_wheel(bin_directory, output_directory):
    command = [bin_directory / "pip", "wheel", "--quiet", "--no-deps", "--wheel-dir", output_directory]
    subprocess.run([*command, SERVER_DIRECTORY], check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path


def install_wheel(bin_directory, wheel_path):
    """Install wheel_path with the dependencies that it declares, at their locked versions."""
    command = [bin_directory / "pip", "install", "--quiet", "--no-compile", wheel_path]
    subprocess.run([*command, "--constraint", SERVER_DIRECTORY / "requirements.txt"], check=True)
